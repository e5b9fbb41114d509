from rest_framework import serializers

from crewfold.core.fields import MoneyField
from crewfold.core.serializers import Serializer
from crewfold.core.tables import ImportReportSerializer


class EmployeeSampleRowSerializer(Serializer):
    employee_number = serializers.CharField()
    name = serializers.CharField()
    department = serializers.CharField()
    join_date = serializers.DateField()
    monthly_basic = MoneyField()
    is_new = serializers.BooleanField()
    changed_columns = serializers.ListField(child=serializers.CharField())


class EmployeeImportReportSerializer(ImportReportSerializer):
    sample_rows = EmployeeSampleRowSerializer(many=True)
